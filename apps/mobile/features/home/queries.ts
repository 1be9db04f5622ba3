import { useQuery } from "@tanstack/react-query";

import { getHomeOptions } from "@/lib/api/generated/@tanstack/react-query.gen";

export function useHomeQuery() {
  return useQuery(getHomeOptions());
}
