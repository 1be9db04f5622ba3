import { Avatar } from "@/components/ui/avatar";
import type { PublicProfileResponse, Role } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

const ROLE_TONES: Record<Role, Tone> = {
  resident: "info",
  manager: "accent",
  guard: "success",
  worker: "warning",
};

export function PeerAvatar({ peer }: { peer: PublicProfileResponse }) {
  return <Avatar name={peer.name} tone={ROLE_TONES[peer.role]} />;
}
