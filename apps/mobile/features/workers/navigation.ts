import { router } from "expo-router";

export function openWorkerForm(): void {
  router.push("/users/new?role=worker");
}
