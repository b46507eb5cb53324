import { displayName } from "../../../app.json";
import { version } from "../../../package.json";

export const APP_NAME_AND_VERSION = `${displayName} ${version}`;
