import { Text } from './Text';

interface ValueTextProps {
  quantity: { value: string; unit: string };
  size?: 'hero' | 'value';
}

/** A bold number followed by its smaller unit. */
export function ValueText({ quantity, size = 'value' }: ValueTextProps) {
  return (
    <Text variant={size} numberOfLines={1}>
      {quantity.value}
      <Text
        variant={size === 'hero' ? 'value' : 'body'}
        color="secondaryText"
        weight="500"
        maxScale={1.5}
      >
        {` ${quantity.unit}`}
      </Text>
    </Text>
  );
}
