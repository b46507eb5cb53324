import { View } from "react-native";

import { PlayButton } from "../../../ui/PlayButton";
import { Row } from "../../../ui/Row";
import { TapButton } from "../../tempo/components/TapButton";
import { StatusLine } from "./StatusLine";

export function Transport() {
  return (
    <View>
      <Row>
        <TapButton />
        <PlayButton testID="play-button" />
      </Row>
      <StatusLine />
    </View>
  );
}
