import { z } from "zod";

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HAS_LOGIN = /^[^/]*\/\/[/\\]*[^/?#]*@/;
const webAddress = z.url({ protocol: /^https?$/ });

/** What the connect form asks for. The parsed address always has a scheme. */
export const cloudLoginSchema = z.object({
    address: z
        .string()
        .trim()
        .min(1, { error: "Enter the address of your storage.", abort: true })
        .overwrite((address) => (address === "" || HAS_SCHEME.test(address) ? address : `https://${address}`))
        .max(2000, { error: "That address is too long.", abort: true })
        .refine((address) => webAddress.safeParse(address).success, {
            error: "Enter an address such as cloud.example.com.",
            abort: true,
        })
        .refine((address) => !HAS_LOGIN.test(address), "Leave your user name and password out of the address."),
    username: z
        .string()
        .trim()
        .min(1, "Enter your user name.")
        .max(255, "That user name is too long.")
        // HTTP Basic ends the user name at the first colon.
        .refine((username) => !username.includes(":"), "A user name can’t contain a colon."),
    password: z.string().min(1, "Enter your app password.").max(1000, "That password is too long."),
});

export type StorageLogin = z.infer<typeof cloudLoginSchema>;

/** Such as `ada on cloud.example.com`, from a parsed login. */
export function accountLabelOf({ address, username }: StorageLogin): string {
    const host = address.replace(HAS_SCHEME, "").replace(/[/?#].*/, "");
    return `${username} on ${host.toLowerCase()}`;
}
