import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable, type TouchableProps } from "./Touchable";

type ListButtonProps = ListRowProps & TouchableProps;

export function ListButton({
  title,
  caption,
  icon,
  trailing,
  ...props
}: ListButtonProps) {
  return (
    <Touchable
      aria-label={caption === undefined ? title : `${title}, ${caption}`}
      {...props}
    >
      <ListRow
        title={title}
        caption={caption}
        icon={icon}
        trailing={trailing}
      />
    </Touchable>
  );
}
