/** Answers for what a headless browser can't show. */
export function browserDialogs(page) {
    return {
        /** The folder picker gives a real folder, in the origin-private file system. */
        willPickFolder: (name) =>
            page.evaluate((picked) => {
                window.showDirectoryPicker = async () =>
                    (await navigator.storage.getDirectory()).getDirectoryHandle(picked, { create: true });
            }, name),

        /** The share sheet completes, or fails with this error. Gives a way to read what it was last handed. */
        async willShare(errorName?) {
            await page.evaluate((name) => {
                navigator.share = async ({ text }) => {
                    window.lastShared = text;
                    if (name) throw new DOMException("Share failed", name);
                };
            }, errorName);
            return () => page.evaluate(() => window.lastShared);
        },
    };
}
