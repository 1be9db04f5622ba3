import { usePagedQuery } from "@/hooks/use-paged-query";
import { listAuditEventsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { AuditCategory } from "@/lib/api/types";

export function useAuditEventsQuery(category: AuditCategory | undefined) {
  return usePagedQuery(listAuditEventsInfiniteOptions({ query: { category } }));
}
