import type { Cuisine } from '@restaurant-list/core/cuisine';
import bakery from '../../assets/markers/bakery.png';
import bar from '../../assets/markers/bar.png';
import burger from '../../assets/markers/burger.png';
import cafe from '../../assets/markers/cafe.png';
import chinese from '../../assets/markers/chinese.png';
import indian from '../../assets/markers/indian.png';
import italian from '../../assets/markers/italian.png';
import japanese from '../../assets/markers/japanese.png';
import mexican from '../../assets/markers/mexican.png';
import other from '../../assets/markers/other.png';
import pizza from '../../assets/markers/pizza.png';
import seafood from '../../assets/markers/seafood.png';
import vegetarian from '../../assets/markers/vegetarian.png';

export const CUISINE_IMAGES: Record<Cuisine, number> = {
  bakery,
  bar,
  burger,
  cafe,
  chinese,
  indian,
  italian,
  japanese,
  mexican,
  other,
  pizza,
  seafood,
  vegetarian,
};
