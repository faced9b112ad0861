# Readings of hall and commandery names (without 堂 or 郡) that pinyin-pro gets wrong.

# Place names.
会稽: kuài jī
东莞: dōng guān # The commandery in Shandong; the city in Guangdong is dōng guǎn.
任城: rén chéng
冯翊: píng yì
千乘: qiān shèng
华阴: huà yīn
梁都: liáng dū
江都: jiāng dū
济阳: jǐ yáng
济阴: jǐ yīn
燕: yān
解梁: xiè liáng
信都: xìn dū
绛都: jiàng dū
济北: jǐ běi
歙: shè
阆中: làng zhōng

# Allusions.
三省: sān xǐng
四当: sì dàng
禅让: shàn ràng
种玉: zhòng yù
载酒: zài jiǔ
还金: huán jīn
