import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

/** Asks the system, and sends nothing. When that cannot tell, a load will. */
export async function isOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => null);
  return state?.type === NetworkStateType.NONE;
}
