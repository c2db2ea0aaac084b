// A phone's Back always reaches the app, so there is no history to look after.
export function addEntryBehind(): void {}

export function undoBack(): void {}
