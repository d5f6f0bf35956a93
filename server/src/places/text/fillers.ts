const FILLERS = new Set(
  `city town village township borough municipality district county parish prefecture state
   province region oblast krai kray okrug republic autonomous territory governorate department
   greater of in the near
   г гор город с село п пос поселок пгт рп д дер деревня ст ца станица х хутор аул
   р н раион обл область краи респ республика округ автономныи автономная ао штат провинция в
   ciudad pueblo municipio distrito condado provincia prov pcia departamento depto estado edo
   comunidad de del en
   cidade regiao do da em no na
   省 市 县 縣 区 區 镇 鎮 乡 鄉 村 州 旗 盟 都 府`.split(/\s+/),
);

/** A folded word that stands around a name and is no part of it: "г.", "county", a postcode. */
export const isFiller = (word: string): boolean => FILLERS.has(word) || /^\d+$/.test(word);
