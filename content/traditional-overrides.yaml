# Phrases that the converter gets wrong, as simplified: traditional. A longer phrase takes precedence.
段干木: 段干木
暅: 暅
人欲断魂: 人欲斷魂
夏向明朝: 夏向明朝
漏钟: 漏鐘
时节欲: 時節欲
残历卷: 殘曆卷
