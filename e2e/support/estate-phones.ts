import type { UpdateEstateSettingsRequest } from "@/lib/api/types";

import type { TestEstate } from "./estate";

/** Call it before adding users, because a session stores the estate's numbers. */
export async function setEstatePhones({ manager: { api } }: TestEstate): Promise<void> {
  await api.sendRequest("PUT", "/estate/settings", {
    ...(await api.get<UpdateEstateSettingsRequest>("/estate/settings")),
    gatePhone: "+2348035550001",
    officePhone: "+2348035550002",
  });
}
