import { anyOf } from '../text/patterns';

const RELATION = anyOf(`
  朋友 好友 男友 女友 闺蜜 发小 同事 同学 同桌 室友 舍友 队友 网友 邻居 房东 老板 领导 上司 主管 经理 客户 导师 班主任 班长
  老公 老婆 丈夫 妻子 媳妇 前任 前夫 前妻 初恋 对象 儿子 女儿 孙女 侄子 侄女 外甥 外甥女 哥哥 姐姐 弟弟 妹妹 我哥 我姐 我弟 我妹
  表哥 表姐 表弟 表妹 堂哥 堂姐 堂弟 堂妹 学长 学姐 学弟 学妹 师兄 师姐 师弟 师妹 嫂子 姐夫 哥们 学生 名叫 名字叫 名字是 个叫 自称
`);
const COMPANY = anyOf(
  '和 跟 与 给 对 找 叫 喊 问 陪 帮 被 梦见 梦到 看见 看到 遇到 遇见 碰到 告诉 叫我 还有',
);
const COUNTED =
  '(?:[一二两三四五六七八九十几那这每半满][只条匹头朵片座棵颗根块张把个场群道阵层轮艘]?|色的)';

const ADVERB = `(?:${anyOf('一直 突然 忽然 正在 正 也 还 就 却 又 都 居然 竟然 不 没 在')}|在[一-鿿]{1,4}[上下里边旁面口])`;
const PERSON_VERB = anyOf(`
  说 问 喊 笑 哭 骂 告诉 打电话 发消息 发微信 结婚 生气 开车 开着 骑着 拿着 提着 端着 举着 抱着 穿着 牵着 拉着 背着 戴着 撑着 捧着 递给
  把我 给我 对我 跟我 和我 帮我 叫我 带我 让我 陪我 送我 找我 等我 追我 看着我 朝我 冲我 一起 他们 她们 家里 的婚礼 的妈妈 的爸爸 的电话 的手机
`);
const ANY_VERB = anyOf('站 坐 走 跑 来 去 躲 把 变成 拿 带 从 用 的脸 的手 的声音 的头发');

const clue = (pattern: string, weight: number) => ({ pattern: new RegExp(pattern, 'g'), weight });

// Where several clues meet, the last one counts.
const BEFORE = [
  clue(`(?<=${COUNTED})`, -6),
  clue(`(?<=${COMPANY})`, 2),
  clue(`(?<=${RELATION})`, 6),
];
const AFTER = [
  clue(`(?=${ADVERB}{0,2}${ANY_VERB}|[和跟在也])`, 2),
  clue(`(?=${ADVERB}{0,2}${PERSON_VERB})`, 4),
  clue('(?=[地色])|(?<=[递送交扔丢塞])(?=给)', -4),
];

const weighPositions = (clues: typeof BEFORE, text: string) => {
  const weights = new Float32Array(text.length + 1);
  for (const { pattern, weight } of clues) {
    for (const { index } of text.matchAll(pattern)) weights[index] = weight;
  }
  return weights;
};

/** How much cheaper a name becomes for what stands before and after it. */
export const readSupport = (text: string): ((start: number, end: number) => number) => {
  const [before, after] = [weighPositions(BEFORE, text), weighPositions(AFTER, text)];
  return (start, end) => (before[start] ?? 0) + (after[end] ?? 0);
};
