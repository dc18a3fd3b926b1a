import type { Category } from '@freguesia/core/categories';
import type { LucideIcon } from 'lucide-react-native';
import Pill from 'lucide-react-native/icons/pill';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  restaurant: Utensils,
  market: ShoppingBasket,
  pharmacy: Pill,
  shop: ShoppingBag,
  services: Scissors,
  other: Store,
};
