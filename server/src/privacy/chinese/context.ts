import { anyOf } from '../text/patterns';

const RELATION = anyOf(`
  朋友 好友 男友 女友 闺蜜 发小 同事 同学 同桌 室友 舍友 队友 网友 邻居 房东 老板 领导 上司 主管 经理 客户 导师 班主任 班长
  老公 老婆 丈夫 妻子 媳妇 前任 前夫 前妻 初恋 对象 儿子 女儿 孙女 侄子 侄女 外甥 外甥女 哥哥 姐姐 弟弟 妹妹 我哥 我姐 我弟 我妹
  表哥 表姐 表弟 表妹 堂哥 堂姐 堂弟 堂妹 学长 学姐 学弟 学妹 师兄 师姐 师弟 师妹 嫂子 姐夫 哥们 学生 名叫 名字叫 名字是 个叫
`);
const COMPANY = anyOf(
  '和 跟 与 给 对 找 叫 喊 问 陪 帮 被 梦见 梦到 看见 看到 遇到 遇见 碰到 告诉',
);
const COUNTED =
  '(?:[一二两三四五六七八九十几那这每半满][只条匹头朵片座棵颗根块张把个场群道阵层轮艘]?|色的)';

const ADVERB = anyOf(
  '一直 突然 忽然 正在 正 也 还 就 却 又 都 居然 竟然 不 没 在旁边 在一旁 在后面 在前面 在门口 在',
);
const PERSON_VERB = anyOf(`
  说 问 喊 笑 哭 骂 告诉 打电话 发消息 发微信 结婚 生气 开车 开着 骑着 拿着 提着 端着 举着 抱着 穿着 牵着 拉着 背着 戴着 递给
  给我 对我 跟我 和我 帮我 叫我 带我 让我 陪我 送我 找我 朝我 冲我 一起 他们 她们 家里 的婚礼 的妈妈 的爸爸 的电话 的手机
`);
const ANY_VERB = anyOf('站 坐 走 跑 来 去 躲 把 变成 拿 带 从');

/** Sticky, so that each can be asked about one position. The first that matches counts. */
const clue = (pattern: string, weight: number) => ({ pattern: new RegExp(pattern, 'y'), weight });

const BEFORE = [
  clue(`(?<=${RELATION})`, 6),
  clue(`(?<=${COMPANY})`, 2),
  clue(`(?<=${COUNTED})`, -6),
];
const AFTER = [
  clue(`${ADVERB}{0,2}${PERSON_VERB}`, 4),
  clue(`${ADVERB}{0,2}${ANY_VERB}|[和跟在也]`, 1.5),
  clue('[地色]', -4),
];

const weigh = (clues: typeof BEFORE, text: string, position: number) =>
  clues.find(({ pattern }) => {
    pattern.lastIndex = position;
    return pattern.test(text);
  })?.weight ?? 0;

/** How much cheaper a name becomes for what stands before it. */
export const supportBefore = (text: string, start: number): number => weigh(BEFORE, text, start);

/** How much cheaper a name becomes for what follows it. */
export const supportAfter = (text: string, end: number): number => weigh(AFTER, text, end);
