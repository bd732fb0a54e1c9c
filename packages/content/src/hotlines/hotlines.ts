export interface Hotline {
  title: string;
  description: string;
  /** As it is printed. Without its spaces, it is the number to dial. */
  phone: string;
}

/** In display order. Opening hours are omitted, because they change without notice. */
export const HOTLINES = {
  legal_aid: {
    title: 'Безоплатна правнича допомога',
    description: 'Консультація юриста коштом держави',
    phone: '0 800 213 103',
  },
  police: { title: 'Поліція', description: 'Напад, погрози, ДТП', phone: '102' },
  emergency: { title: 'Екстрена допомога', description: 'Загроза життю або здоров’ю', phone: '112' },
  domestic_violence: {
    title: 'Домашнє насильство',
    description: 'Національна гаряча лінія',
    phone: '116 123',
  },
  domestic_violence_government: {
    title: 'Домашнє насильство',
    description: 'Урядова гаряча лінія',
    phone: '1547',
  },
  ombudsman: {
    title: 'Уповноважений з прав людини',
    description: 'Скарги на порушення ваших прав',
    phone: '0 800 50 17 20',
  },
  defence_ministry: {
    title: 'Міністерство оборони',
    description: 'Для військових та їхніх родин',
    phone: '1512',
  },
} as const satisfies Record<string, Hotline>;

export type HotlineId = keyof typeof HOTLINES;

export const HOTLINE_IDS = Object.keys(HOTLINES) as HotlineId[];
