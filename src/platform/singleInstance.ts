/** Resolves once this is the only running copy of the app. A tablet never runs a second one. */
export async function becomeOnlyInstance(_onWaiting: () => void): Promise<void> {}
