import { useState } from "react";

interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Holds whether a sheet or picker is open. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
