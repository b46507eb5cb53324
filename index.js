import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { createNativeServices } from "click-engine";
import { AppRegistry, LogBox } from "react-native";

import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { createAppStore } from "./src/app/createAppStore";

// The bottom sheet passes dependency arrays to Reanimated, which ignores them on a phone.
LogBox.ignoreLogs(["Dependencies should only be used on the web"]);

const store = createAppStore({
  ...createNativeServices(),
  storage: createAsyncStorage("tactwell"),
});

function Root() {
  return <App store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
