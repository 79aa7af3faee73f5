import type { CloudProtocol } from "../cloud/CloudDrive";
import { Problem, tolerate } from "../problem";
import { createAddressGuard } from "./addressGuard";
import { openWebDavDrive } from "./drive";

/** What a browser's address bar adds to the address of a Nextcloud or ownCloud. */
const WEB_PAGE = /\/(index\.php|apps|login|settings)\/.*$/;

/** The address as typed, then where a Nextcloud or ownCloud there would keep its files. */
function candidates(address: string): string[] {
    const { origin, pathname } = new URL(address);
    const folder = pathname.endsWith("/") ? pathname : `${pathname}/`;
    // Their `remote.php/dav/` is WebDAV too, but holds no files itself.
    const typed = folder.replace(/\/remote\.php\/dav\/$/, "/remote.php/webdav/");
    return [origin + typed, `${origin}${folder.replace(WEB_PAGE, "/")}remote.php/webdav/`];
}

export function createWebDav(allowedHosts: readonly string[]): CloudProtocol {
    const guard = createAddressGuard(allowedHosts);

    return {
        async locate(typed) {
            for (const address of candidates(typed.address)) {
                const login = { ...typed, address };
                const probe = openWebDavDrive(login, guard).probe();
                if (await probe.catch(tolerate("notFound", "storageFailed", "storageForbids"))) return login;
            }
            throw new Problem("notWebDav");
        },
        open: (login) => openWebDavDrive(login, guard),
        close: guard.close,
    };
}
