import { useQuery } from "@tanstack/react-query";

import { getRulesOptions } from "@/lib/api/generated/@tanstack/react-query.gen";

export function useRulesQuery() {
  return useQuery(getRulesOptions());
}
