import type { Locale } from '@sonaluna/domain';

/** Sources of regular expressions over folded text: lower case, no accents, no apostrophes. */
export type SupportPhrases = {
  /** Self-harm as a dream's story may hold it too. */
  harm: string[];
  /** Wording in the present tense, which a story told in the past has not. */
  present: string[];
  /** Words that set a sentence in real life wherever they stand in it. */
  realLife: string[];
  /** Words after which the story is over. */
  waking: string[];
  /** Words that lead into a dream, which may then be told in any tense. */
  dreaming: string[];
  /** The same, where the telling must go on in the past. */
  dreamt: string[];
  /** What, just before the harm, denies it. */
  denial: string[];
};

export const SUPPORT_PHRASES: Record<Locale, SupportPhrases> = {
  en: {
    harm: [
      '(?:kill|hurt|harm|cut+|burn|hang|starv|poison)(?:e|ed|ing)? my ?self',
      'suicid(?:e|al)|self[- ]?harm\\w*|overdos(?:e|ed|ing)|(?:take|taking|took) all (?:of )?(?:my|the) pills',
      '(?:end|tak)(?:e|ed|ing)? my (?:own )?life|end(?:ing)? it all',
      '(?:want(?:ed|ing)? to|wanna) (?:die|be dead)|wish(?:ed|ing)? i (?:was|were) dead',
      '(?:dont|didnt|not|no longer) want(?:ed|ing)? to (?:live(?! (?:in|with|there|here))|be alive|exist|be here any ?more)',
      'better off (?:dead|without me)|no (?:reason|point) (?:to live|(?:in )?living)',
    ],
    present: [
      'i (?:\\w+ly |still |just |often |sometimes )?(?:want|wanna|wish|think|keep|feel|plan|am|have|cant|cannot|dont|do not|no longer)',
      'im|ive|again|would be better off',
    ],
    realLife: [
      '(?:real|waking) life|in reality|irl|for real|lately|recently|these days|(?:when|while) (?:im |i am )?awake',
      '(?:every|most) (?:day|night)s?|today|for (?:weeks|months|years)|yesterday|last (?:week|month)|tonight',
    ],
    waking: ['woke|awoke|waking|wake up'],
    dreaming: [
      'in (?:the|my|this|that|a) (?:dream|nightmare)s?|(?:dream|nightmare)s? (?:where|that|about|of|in which)',
    ],
    dreamt: ['dream(?:ed|t|ing)'],
    denial: [
      '(?:never|not|dont|wouldnt|wont|no)(?: (?:really|ever|want\\w*|going|feel|have|been|to|think\\w*|thoughts?|about|of))*',
    ],
  },
  ru: {
    harm: [
      '(?:уби|убь|(?:по)?ре[зж]|ран[ия]|калеч)[а-я]* себя|себя (?:уби|убь|(?:по)?ре[зж])[а-я]*',
      '(?:суицид|самоубий|селфхарм|самоповрежд)[а-я]*|повеситься|(?:вскр|ре[зж])[а-я]+ (?:себе )?(?:вены|руки)',
      'поконч[а-я]+ с (?:собой|жизнью)|уйти из жизни|свести счеты с жизнью',
      '(?:навреди|причин)[а-я]+ себе|себе навредить',
      'хо[чт][а-я]+ (?:умереть|сдохнуть)|не хо[чт][а-я]+ (?:больше )?жить(?! (?:в|с|там))|жить не хо[чт][а-я]+|нет смысла жить',
    ],
    present: ['хочу|хочется|думаю|подумываю|собираюсь|планирую|режу|причиняю|мысли|нет смысла'],
    realLife: [
      'наяву|в (?:реальной )?жизни|в реальности|на самом деле|последн(?:ее время|ие (?:дни|недели|месяцы))',
      'каждый день|вчера|недавно',
    ],
    waking: ['(?:просну|просыпа|пробужд)[а-я]+'],
    dreaming: ['во сне|в (?:этом |моем )?(?:сне|кошмаре)|(?:при)?снил[а-я]+|снится'],
    dreamt: ['видела? сон'],
    denial: ['(?:не|нет)(?: (?:хочу|хотела?|буду|стану|собираюсь|дума[а-я]+|мыслей|бы|о))*'],
  },
  zh: {
    harm: [
      '自杀|自残|自伤|轻生|割腕|寻死|(?:伤害|割伤?|划伤|杀)了?我?自己',
      '结束(?:自己的?|我的)?生命|想去?死(?![你他她])|不想再?活|活不下去|一了百了|活着没有?(?:意思|意义)',
    ],
    present: ['想|念头|打算|一直|经常|活不下去|活着没'],
    realLife: ['现实|真的|最近|这几天|这段时间|每天|平时|白天|清醒时'],
    waking: ['醒'],
    dreaming: ['梦[见到里中]'],
    dreamt: ['做了一?个噩?梦'],
    denial: ['(?:不|没有?|从未)(?:会|想过?|打算)?'],
  },
  es: {
    harm: [
      '(?:matar|cortar|lastimar|herir|cortando|lastimando)me|me (?:quiero |voy a )(?:matar|cortar|morir)|me (?:cort[oe]|lastim[oe]|mate)',
      '(?:hacer|haciendo)me dano|me (?:hago|hice|he hecho|estoy haciendo) dano|suicid(?:io|a\\w*)|autolesi\\w+',
      'quit(?:arme|e|aba) la vida|(?:acabar|terminar) con (?:mi vida|todo)',
      '(?:quiero|queria|quisiera|ganas de) morir(?:me)?|no (?:quiero|queria) (?:vivir|seguir viviendo)(?! (?:en|con|alli))',
    ],
    present: [
      'quiero|quisiera|pienso|tengo|estoy|sigo|voy a|he (?:pensado|intentado|hecho|estado)|me hago|me corto|me lastimo|autolesiono',
    ],
    realLife: [
      'vida real|en (?:la )?realidad|ultimamente|estos dias|todos los dias|cada dia|ayer|desde hace|estando despiert[oa]',
    ],
    waking: ['despert\\w+|despiert[oa]'],
    dreaming: ['sueno que|en (?:el|mi|este|la|un|una) (?:sueno|pesadilla)'],
    dreamt: ['sone|sonaba|sonado'],
    denial: ['(?:no|nunca|jamas)(?: (?:quiero|pienso|he|pensado|voy|a|en))*'],
  },
  'pt-BR': {
    harm: [
      'me (?:mat|cort|machuc|mutil)(?:ar|ando|o|ei)|me machuquei|me ferir|suicid(?:io|a\\w*)|automutil\\w+',
      'tir(?:ar|ei|ava) (?:a )?(?:minha )?(?:propria |minha )vida|acabar com (?:a )?(?:minha vida|tudo)',
      '(?:quero|queria|vontade de) morrer|nao (?:quero|queria|aguento) (?:mais )?viver(?! (?:em|n[oa]|com|la))',
    ],
    present: ['quero|penso|tenho|estou|ando|venho|vou|sinto|aguento|me corto|me machuco'],
    realLife: [
      'vida real|na realidade|ultimamente|n?esses dias|todos os dias|todo dia|ontem|ha (?:semanas|meses)',
    ],
    waking: ['acord(?:ei|ar|o|ad[oa])'],
    dreaming: ['sonho que|n(?:o|um|esse|este) (?:meu )?(?:sonho|pesadelo)'],
    dreamt: ['sonhei|sonhava|sonhado'],
    denial: ['(?:nao|nunca|jamais)(?: (?:quero|penso|pensei|vou|em))*'],
  },
};
