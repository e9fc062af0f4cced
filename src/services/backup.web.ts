/** Browsers do not back up a site's storage. */
export async function excludeFromBackup(_directory: string): Promise<void> {}
