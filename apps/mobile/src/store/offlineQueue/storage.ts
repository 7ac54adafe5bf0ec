/** Each coach's queue has its own key, so that it is only ever sent under their account. */

import AsyncStorage from "@react-native-async-storage/async-storage";

import { STORAGE_KEY_PREFIX } from "../persistence";
import { EMPTY_QUEUE, type OfflineQueue } from "./slice";

function buildStorageKey(coachId: string): string {
  return `${STORAGE_KEY_PREFIX}offlineQueue.${coachId}`;
}

export async function loadQueue(coachId: string): Promise<OfflineQueue> {
  const text = await AsyncStorage.getItem(buildStorageKey(coachId));
  // A queue that an earlier release stored lacks the fields added since.
  return { ...EMPTY_QUEUE, ...JSON.parse(text ?? "{}") };
}

export async function saveQueue(coachId: string, queue: OfflineQueue): Promise<void> {
  await AsyncStorage.setItem(buildStorageKey(coachId), JSON.stringify(queue));
}

export async function deleteQueue(coachId: string): Promise<void> {
  await AsyncStorage.removeItem(buildStorageKey(coachId));
}
