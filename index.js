import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { createNativeServices } from "click-engine";
import { AppRegistry } from "react-native";

import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { createAppStore } from "./src/app/createAppStore";

const store = createAppStore({
  ...createNativeServices(),
  storage: createAsyncStorage("tactwell"),
});

function Root() {
  return <App store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
