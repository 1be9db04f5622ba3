import { TransferFormScreen } from "@/features/payments/transfer-form-screen";
import { restrictToRole } from "@/features/shell/restrict-to-role";

// The payment screen replaces this one. Across groups, that would replace the resident's whole stack.
export default restrictToRole("resident", TransferFormScreen);
