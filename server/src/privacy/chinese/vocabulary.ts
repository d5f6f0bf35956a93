import { characterSet } from '../lexicon/chinese';
import { anyOf } from '../text/patterns';

export const RELATION = anyOf(`
  朋友 好友 男友 女友 闺蜜 发小 同事 同学 同桌 室友 舍友 队友 网友 邻居 房东 老板 领导 上司 主管 经理 客户 导师 班主任 班长
  老公 老婆 丈夫 妻子 媳妇 前任 前夫 前妻 初恋 对象 儿子 女儿 孙女 侄子 侄女 外甥 外甥女 哥哥 姐姐 弟弟 妹妹 我哥 我姐 我弟 我妹
  表哥 表姐 表弟 表妹 堂哥 堂姐 堂弟 堂妹 学长 学姐 学弟 学妹 师兄 师姐 师弟 师妹 嫂子 姐夫 哥们 学生 名叫 名字叫 名字是 个叫 自称
  嫁给 嫁给了 娶了 亲了 吻了 暗恋 电话给 消息给 微信给
`);
export const COMPANY = anyOf(
  '和 跟 与 给 给了 对 找 叫 喊 问 陪 帮 被 梦见 梦到 看见 看到 遇到 遇见 碰到 告诉 叫我 还有',
);
export const AND = characterSet('和跟与、');
/** A counted or coloured thing follows. */
export const COUNTED =
  '(?:[一二两三四五六七八九十几那这每半满][只条匹头朵片座棵颗根块张把个场群道阵层轮艘]?|色的)';

export const ADVERB = `(?:${anyOf('一直 突然 忽然 正在 正 也 还 就 却 又 都 居然 竟然 不 没 在')}|在[一-鿿]{1,4}[上下里边旁面口房室堂场店院厅馆])`;
export const PERSON_VERB = anyOf(`
  说 问 喊 笑 哭 骂 告诉 打电话 发消息 发微信 结婚 离婚 分手 吵架 聊天 怀孕 做饭 生气 开车
  开着 骑着 拿着 提着 端着 举着 抱着 穿着 牵着 拉着 背着 戴着 撑着 捧着 扛着 拎着 推着 握着 递给
  把我 给我 对我 跟我 和我 帮我 叫我 带我 让我 陪我 送我 找我 等我 追我 看着我 朝我 冲我
  一起 他们 她们 家里 的婚礼 的妈妈 的爸爸 的电话 的手机
`);
export const ANY_VERB = anyOf('站 坐 走 跑 来 去 躲 把 变成 拿 带 从 用 的脸 的手 的声音 的头发');

const TITLES = `
  老师 医生 大夫 护士 教授 教练 师傅 经理 老板 主任 校长 院长 局长 队长 书记 律师 警官 同学 先生 女士 小姐 太太 夫人
  法官 博士 会计 师父 厂长 村长 科长 处长 班长 店长 学长 学姐 师兄 师姐 师母
  阿姨 叔叔 伯伯 爷爷 奶奶 婆婆 大爷 大妈 大叔 大姐 大哥 姐姐 哥哥 总监 总 姐 哥 叔 姨 婶 伯 嫂
`;
export const TITLE = new RegExp(anyOf(TITLES), 'y');

/** Surnames that are first of all a thing: 白 (white), 马 (horse). */
export const NOUN_SURNAMES = characterSet(
  '白黄金高江马牛龙石叶方路毛田钱熊蓝花海车房楼米门包水山云',
);
/** Surnames that are first of all "towards" or "often". */
export const GRAMMAR_SURNAMES = characterSet('全时向成连应满边常');
/** Doubled, these name a child or a friend: 豆豆, 朵朵. */
export const PET_NAMES = characterSet('豆朵果糖妞球贝萌甜苗圆乐欢牛毛丫壮童桃米琪悠诺');
export const FAMILIAR_PREFIXES = characterSet('小阿');
export const OLD = '老'.charCodeAt(0);
export const BIG = '大'.charCodeAt(0);
export const LAUGH = '哈'.charCodeAt(0);
export const KIN_ENDINGS = characterSet('哥姐叔姨儿');
export const NEVER_IN_NAMES = characterSet(
  '在把的了是说就都给被我你他她们着站坐躺蹲跑走躲问喊哭递拿跟又还',
);
