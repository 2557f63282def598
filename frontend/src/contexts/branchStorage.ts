import AsyncStorage from '@react-native-async-storage/async-storage';

const BRANCH_ID_KEY = 'foyer.branchId';

export function loadBranchId(): Promise<string | null> {
  return AsyncStorage.getItem(BRANCH_ID_KEY);
}

export function storeBranchId(branchId: string | null): Promise<void> {
  return branchId
    ? AsyncStorage.setItem(BRANCH_ID_KEY, branchId)
    : AsyncStorage.removeItem(BRANCH_ID_KEY);
}
