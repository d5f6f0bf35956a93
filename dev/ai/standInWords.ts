import type { Locale } from '@sonaluna/domain';

type StandInWords = {
  notice: string;
  wholeDream: string;
  meaning: (image: string, placement: string) => string;
  questions: (image: string) => string[];
};

export const STAND_IN_WORDS: Record<Locale, StandInWords> = {
  en: {
    notice: 'No AI is connected, so this is a sample put together from your chart.',
    wholeDream: 'Your dream',
    meaning: (image, placement) => `Hold “${image}” beside this part of your chart: ${placement}.`,
    questions: (image) => [
      `What does “${image}” remind you of in waking life?`,
      'Which feeling from the dream stayed with you the longest?',
    ],
  },
  ru: {
    notice: 'ИИ не подключён, поэтому это образец, собранный по вашей карте.',
    wholeDream: 'Ваш сон',
    meaning: (image, placement) => `Сравните образ «${image}» с этой частью карты: ${placement}.`,
    questions: (image) => [
      `О чём наяву вам напоминает образ «${image}»?`,
      'Какое чувство из сна осталось с вами дольше всего?',
    ],
  },
  zh: {
    notice: '尚未连接 AI，这是根据你的星盘拼成的示例。',
    wholeDream: '你的梦',
    meaning: (image, placement) => `把“${image}”和星盘的这一部分放在一起看：${placement}。`,
    questions: (image) => [`“${image}”让你想起现实生活中的什么？`, '梦里的哪种感受停留得最久？'],
  },
  es: {
    notice: 'No hay ninguna IA conectada, así que esta es una muestra armada con tu carta.',
    wholeDream: 'Tu sueño',
    meaning: (image, placement) => `Pon «${image}» junto a esta parte de tu carta: ${placement}.`,
    questions: (image) => [
      `¿A qué te recuerda «${image}» en la vida diaria?`,
      '¿Qué emoción del sueño se quedó contigo más tiempo?',
    ],
  },
  'pt-BR': {
    notice: 'Nenhuma IA está conectada, então esta é uma amostra montada com o seu mapa.',
    wholeDream: 'Seu sonho',
    meaning: (image, placement) =>
      `Coloque “${image}” ao lado desta parte do seu mapa: ${placement}.`,
    questions: (image) => [
      `O que “${image}” lembra a você na vida desperta?`,
      'Qual emoção do sonho ficou mais tempo com você?',
    ],
  },
};
