import { sha256 } from "../../../backend/internal/storage/secrets";

/** Calls the backend without the app's client, which would refuse bad input itself. */
export async function callApi(url: string, token?: string, body?: unknown, headers = {}) {
    const response = await fetch(url, {
        method: body ? "POST" : "GET",
        headers: { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }), ...headers },
        body: typeof body === "string" ? body : JSON.stringify(body),
    });
    return { httpStatus: response.status, ...(await response.json()) };
}

export const roundOf = (folderName: string, name: string, text: string) => ({
    folderName,
    files: [{ name, hash: sha256(text), size: Buffer.byteLength(text) }],
    texts: [text],
});
