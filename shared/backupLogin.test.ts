import { expect, test } from "vitest";
import { accountLabelOf, cloudLoginSchema } from "./backupLogin";

const login = { address: "cloud.example.com", username: "ada", password: "secret" };

test.each([
    [" cloud.example.com ", "https://cloud.example.com"],
    ["nas.example.com:5006/home", "https://nas.example.com:5006/home"],
    ["HTTPS://cloud.example.com/dav/ada@example.com", "HTTPS://cloud.example.com/dav/ada@example.com"],
    ["http://127.0.0.1:8080", "http://127.0.0.1:8080"],
])("the address %j becomes %j", (address, parsed) => {
    expect(cloudLoginSchema.parse({ ...login, address }).address).toBe(parsed);
});

test.each([
    ["address", " ", "Enter the address of your storage."],
    ["address", "my cloud", "Enter an address such as cloud.example.com."],
    ["address", "ftp://cloud.example.com", "Enter an address such as cloud.example.com."],
    ["address", "ada:secret@cloud.example.com", "Leave your user name and password out of the address."],
    ["address", "a".repeat(2001), "That address is too long."],
    ["username", " ", "Enter your user name."],
    ["username", "a:b", "A user name can’t contain a colon."],
    ["password", "", "Enter your app password."],
])("a bad %s gets one message (%#)", (field, value, message) => {
    const { error } = cloudLoginSchema.safeParse({ ...login, [field]: value });
    expect(error?.issues).toMatchObject([{ path: [field], message }]);
});

test("a password keeps its spaces", () => {
    expect(cloudLoginSchema.parse({ ...login, password: " a b " }).password).toBe(" a b ");
});

test("the label names the user and the host", () => {
    expect(accountLabelOf({ ...login, address: "https://Cloud.example.com/dav/" })).toBe("ada on cloud.example.com");
});
