import { buildOptionalText } from "@/lib/validation";

const MAX_EXTERNAL_REFERENCE_LENGTH = 80;

/** The bank's reference of a transfer, or the number of a paper receipt. */
export const externalReferenceSchema = buildOptionalText(MAX_EXTERNAL_REFERENCE_LENGTH);
