/** A phone app is whole from the day it is installed. */
export function keepAvailableOffline(): void {}
