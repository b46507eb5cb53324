import { displayName } from "../../../app.json";
import { version } from "../../../package.json";

export const APP_NAME_AND_VERSION = `${displayName} ${version}`;

/** The public address of docs/privacy.md. Both stores require one: see docs/phone-builds.md. */
export const PRIVACY_POLICY_URL: string = "";
