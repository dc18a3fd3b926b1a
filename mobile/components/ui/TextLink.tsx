import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  href: Href;
  /** Small and grey, for a footer. */
  subtle?: boolean;
  className?: string;
}

export function TextLink({ label, href, subtle = false, className = '' }: TextLinkProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => router.navigate(href)}
      className={`min-h-11 min-w-11 justify-center ${className}`}
    >
      {subtle ? (
        <Text variant="caption" className="underline">
          {label}
        </Text>
      ) : (
        <Text variant="label" weight="semibold" tone="brand">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
