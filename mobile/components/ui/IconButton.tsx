import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { CountBadge } from './CountBadge';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { container: '', color: colors.ink },
  neutral: { container: 'bg-field', color: colors.ink },
  soft: { container: 'bg-brand-soft', color: colors.brand },
  primary: { container: 'bg-brand', color: colors.white },
  onBrand: { container: 'bg-white/15', color: colors.white },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: keyof typeof VARIANTS;
  color?: string;
  filled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon: Icon,
  variant = 'plain',
  color = VARIANTS[variant].color,
  filled = false,
  badgeCount = 0,
  className = '',
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      className={`h-11 w-11 items-center justify-center rounded-full ${VARIANTS[variant].container} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Icon size={22} color={color} fill={filled ? color : 'none'} />
      <CountBadge
        count={badgeCount}
        inverted={variant === 'onBrand'}
        className="absolute -right-0.5 -top-0.5"
      />
    </Touchable>
  );
}
