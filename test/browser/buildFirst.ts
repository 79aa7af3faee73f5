import { buildSite } from "../support/site";

export default function buildFirst() {
    if (!process.env.REUSE_BUILD) buildSite();
}
