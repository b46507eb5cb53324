import { MessageView } from "../../../ui/MessageView";

interface EmptyPresetsProps {
  isLoaded: boolean;
}

export function EmptyPresets({ isLoaded }: EmptyPresetsProps) {
  return (
    <MessageView
      icon="playlist-music"
      title={isLoaded ? "No presets yet" : "Presets not loaded"}
      message={
        isLoaded
          ? "Save a piece’s tempo, meter and sound, and bring them back with one tap."
          : "Nothing has been deleted. Tap Retry to load them."
      }
    />
  );
}
