import { router, type SitemapType, useSitemap } from "expo-router";

function containsTab(node: SitemapType, pathname: string): boolean {
  return (
    String(node.href).endsWith(`/(tabs)${pathname}`) ||
    node.children.some((child) => containsTab(child, pathname))
  );
}

/** Returns a function that opens a notification's link without stacking a second tab bar. */
export function useOpenLink(): (link: string) => void {
  const sitemap = useSitemap();
  return (link) => {
    const pathname = link.replace(/\?.*/, "");
    if (pathname === "/") {
      if (router.canDismiss()) router.dismissAll();
    } else if (sitemap && containsTab(sitemap, pathname)) {
      router.dismissTo(link);
    } else {
      router.navigate(link);
    }
  };
}
