import { NewAnnouncementScreen } from "@/features/forum/topic-form-screens";
import { restrictToRole } from "@/features/shell/restrict-to-role";

// The topic screen replaces this one. Across groups, that would replace the manager's whole stack.
export default restrictToRole("manager", NewAnnouncementScreen);
