import { foldName } from '@restaurant-list/core/names';

/**
 * Column headers and property names by the field that they hold, in the languages that Google
 * Takeout and spreadsheets commonly use. Where a file has several, the earlier label wins.
 */
const LABELS_BY_FIELD = {
  name: `restaurant name, place name, business name, venue name, restaurant, name, restaurants,
    place, places, venue, spot, business, nom, nombre, nome, naam, navn, namn, nazwa, restaurante,
    ristorante, название, 店名, 名前, 名称, 名稱, 이름, 상호`,
  title: 'title, titel, titre, título, titolo, タイトル, 标题, 標題, 제목',
  address: `address, full address, street address, street, adresse, anschrift, straße, dirección,
    indirizzo, endereço, adres, adress, адрес, 住所, 地址, 주소, location, where`,
  city: `city, town, stadt, ort, ville, ciudad, città, cidade, stad, plaats, miasto, город, 都市,
    市区町村, 城市, 도시`,
  lat: 'latitude, lat, breitengrad, breite, latitud, latitudine, широта, 緯度, 纬度, 위도, y',
  lng: `longitude, lng, lon, long, längengrad, länge, longitud, longitudine, долгота, 経度, 经度,
    經度, 경도, x`,
  coordinates: `coordinates, coords, lat lng, lat lon, lat long, latitude longitude, gps, wkt,
    koordinaten, coordonnées, coordenadas, coordinate, 座標, 坐标`,
  note: `note, notes, user comment, description, notiz, notizen, nota, notas, notitie, メモ, 备注,
    備註, 메모, заметка, comment, comments, remarks, kommentar, bemerkung, commentaire, comentario,
    comentarios, commento, コメント`,
  url: 'google maps url, google maps link, google maps, maps link, map link, map, url, link, lien, enlace',
  category: 'cuisine, type, category, tags, küche, cocina, cucina, ジャンル',
};

export type Field = keyof typeof LABELS_BY_FIELD;
export type FieldIndexes = Partial<Record<Field, number>>;

const KEYS_BY_FIELD = Object.entries(LABELS_BY_FIELD).map(
  ([field, labels]) => [field as Field, labels.split(',').map(toLabelKey)] as const,
);

/** Returns the index in `labels` of each field that one of them names. */
export function findFieldIndexes(labels: string[]): FieldIndexes {
  const keys = labels.map(toLabelKey);
  const indexes: FieldIndexes = {};
  for (const [field, knownKeys] of KEYS_BY_FIELD) {
    const key = knownKeys.find((knownKey) => keys.includes(knownKey));
    if (key !== undefined) indexes[field] = keys.indexOf(key);
  }
  return indexes;
}

function toLabelKey(label: string): string {
  return foldName(label).replace(/[^\p{L}\p{N}]/gu, '');
}
