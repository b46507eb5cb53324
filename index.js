import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { createNativeServices } from "click-engine";
import { AppRegistry } from "react-native";

import { name as appName } from "./app.json";
import { App } from "./src/app/App";

const services = {
  ...createNativeServices(),
  storage: createAsyncStorage("tactwell"),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
