import cluster2 from '../../../../assets/markers/cluster-2.png';
import cluster3 from '../../../../assets/markers/cluster-3.png';
import cluster4 from '../../../../assets/markers/cluster-4.png';
import cluster5 from '../../../../assets/markers/cluster-5.png';
import cluster6 from '../../../../assets/markers/cluster-6.png';
import cluster7 from '../../../../assets/markers/cluster-7.png';
import cluster8 from '../../../../assets/markers/cluster-8.png';
import cluster9 from '../../../../assets/markers/cluster-9.png';
import cluster10 from '../../../../assets/markers/cluster-10.png';
import cluster25 from '../../../../assets/markers/cluster-25.png';
import cluster50 from '../../../../assets/markers/cluster-50.png';
import cluster100 from '../../../../assets/markers/cluster-100.png';
import cluster500 from '../../../../assets/markers/cluster-500.png';
import { CUISINE_IMAGES } from '../../../ui/cuisine-images';

/** Counts are images because a phone draws no map text while the glyph server is unreachable. */
export const MARKER_IMAGES: Record<string, number> = {
  ...CUISINE_IMAGES,
  'cluster-2': cluster2,
  'cluster-3': cluster3,
  'cluster-4': cluster4,
  'cluster-5': cluster5,
  'cluster-6': cluster6,
  'cluster-7': cluster7,
  'cluster-8': cluster8,
  'cluster-9': cluster9,
  'cluster-10': cluster10,
  'cluster-25': cluster25,
  'cluster-50': cluster50,
  'cluster-100': cluster100,
  'cluster-500': cluster500,
};
