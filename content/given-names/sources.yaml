# Cited books, and cited poets with their era.

诗经: { en: Book of Songs }
楚辞: { en: Songs of Chu }
论语: { en: Analects }
孟子: { en: Mencius }
礼记: { en: Book of Rites }
王维: { en: Wang Wei, era: tang }
李白: { en: Li Bai, era: tang }
杜甫: { en: Du Fu, era: tang }
孟浩然: { en: Meng Haoran, era: tang }
张若虚: { en: Zhang Ruoxu, era: tang }
王湾: { en: Wang Wan, era: tang }
王之涣: { en: Wang Zhihuan, era: tang }
常建: { en: Chang Jian, era: tang }
刘禹锡: { en: Liu Yuxi, era: tang }
白居易: { en: Bai Juyi, era: tang }
贺知章: { en: He Zhizhang, era: tang }
韩愈: { en: Han Yu, era: tang }
杜牧: { en: Du Mu, era: tang }
李商隐: { en: Li Shangyin, era: tang }
虞世南: { en: Yu Shinan, era: tang }
孟郊: { en: Meng Jiao, era: tang }
刘方平: { en: Liu Fangping, era: tang }
祖咏: { en: Zu Yong, era: tang }
张九龄: { en: Zhang Jiuling, era: tang }
李世民: { en: Li Shimin, era: tang }
苏味道: { en: Su Weidao, era: tang }
刘眘虚: { en: Liu Shenxu, era: tang }
宋之问: { en: Song Zhiwen, era: tang }
韦应物: { en: Wei Yingwu, era: tang }
李峤: { en: Li Qiao, era: tang }
苏轼: { en: Su Shi, era: song }
王安石: { en: Wang Anshi, era: song }
朱熹: { en: Zhu Xi, era: song }
杨万里: { en: Yang Wanli, era: song }
陆游: { en: Lu You, era: song }
林逋: { en: Lin Bu, era: song }
程颢: { en: Cheng Hao, era: song }
曾几: { en: Zeng Ji, era: song }
翁卷: { en: Weng Juan, era: song }
李清照: { en: Li Qingzhao, era: song }
辛弃疾: { en: Xin Qiji, era: song }
张孝祥: { en: Zhang Xiaoxiang, era: song }
柳永: { en: Liu Yong, era: song }
卢梅坡: { en: Lu Meipo, era: song }
曾巩: { en: Zeng Gong, era: song }
周邦彦: { en: Zhou Bangyan, era: song }
欧阳修: { en: Ouyang Xiu, era: song }
陈与义: { en: Chen Yuyi, era: song }
徐玑: { en: Xu Ji, era: song }
邵雍: { en: Shao Yong, era: song }
黄庭坚: { en: Huang Tingjian, era: song }
