import { useQuery } from "@tanstack/react-query";

import { useCapabilitiesQuery } from "@/features/auth/queries";
import { useDeviceServices } from "@/hooks/use-device-services";
import { registerPushToken } from "@/lib/api/generated";

// The platform can replace a device's token at any time.
const REGISTRATION_INTERVAL_MS = 60 * 60 * 1000;

/**
 * Asks for permission once, then checks it on each return from the phone's settings.
 * Returns undefined until it is known, and on a server that sends no pushes.
 */
export function usePushPermission(): boolean | undefined {
  const { pushService } = useDeviceServices();
  return useQuery({
    queryKey: ["pushPermission"],
    queryFn: ({ client, queryKey }) =>
      client.getQueryData(queryKey) === undefined
        ? pushService.requestPermission()
        : pushService.hasPermission(),
    enabled: useCapabilitiesQuery().data?.push === true,
    networkMode: "always",
    meta: { persist: false },
  }).data;
}

export function usePushTokenSync(): void {
  const { pushService } = useDeviceServices();
  useQuery({
    queryKey: ["pushRegistration"],
    queryFn: async () => {
      const token = await pushService.getToken();
      return (await registerPushToken({ body: { token } })).status;
    },
    enabled: usePushPermission() === true,
    staleTime: REGISTRATION_INTERVAL_MS,
    refetchInterval: REGISTRATION_INTERVAL_MS,
    meta: { persist: false },
  });
}
