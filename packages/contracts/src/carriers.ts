import type { Language } from './fields';

interface Carrier {
  key: string;
  name: string;
  nameJa: string;
  /** The tracking number is appended. */
  trackingUrlPrefix: string;
}

export const CARRIERS: readonly Carrier[] = [
  {
    key: 'yamato',
    name: 'Yamato Transport',
    nameJa: 'ヤマト運輸',
    trackingUrlPrefix: 'https://jizen.kuronekoyamato.co.jp/jizen/servlet/crjz.b.NQ0010?id=',
  },
  {
    key: 'sagawa',
    name: 'Sagawa Express',
    nameJa: '佐川急便',
    trackingUrlPrefix: 'https://k2k.sagawa-exp.co.jp/p/web/okurijosearch.do?okurijoNo=',
  },
  {
    key: 'japan_post',
    name: 'Japan Post',
    nameJa: '日本郵便',
    trackingUrlPrefix: 'https://trackings.post.japanpost.jp/services/srv/search/direct?reqCodeNo1=',
  },
];

const findCarrier = (key: string | null) => CARRIERS.find(carrier => carrier.key === key);

/** Returns the name of a known carrier, or `carrier` itself for any other. */
export function formatCarrierName(carrier: string, language: Language): string {
  return findCarrier(carrier)?.[language === 'ja' ? 'nameJa' : 'name'] ?? carrier;
}

/** Returns the carrier's tracking page for `trackingNo`, or null for an unknown carrier. */
export function getTrackingUrl(carrier: string | null, trackingNo: string): string | null {
  const prefix = findCarrier(carrier)?.trackingUrlPrefix;
  return prefix ? prefix + trackingNo.replace(/\W/g, '') : null;
}
