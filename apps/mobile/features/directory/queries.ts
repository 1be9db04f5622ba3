import { usePagedQuery } from "@/hooks/use-paged-query";
import { listDirectoryResidentsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";

export function useDirectoryQuery(search: string) {
  return usePagedQuery(listDirectoryResidentsInfiniteOptions({ query: { search } }), {
    keepsPreviousData: true,
    meta: { persist: search === "" },
  });
}
