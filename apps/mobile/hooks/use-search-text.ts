import { useState } from "react";
import { useDebounce } from "use-debounce";

const SEARCH_DEBOUNCE_MS = 200;

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The trimmed text once typing pauses. */
  term: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState("");
  const [term] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return { text, setText, term };
}
