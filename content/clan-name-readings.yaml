# Readings of hall and commandery names (without 堂 or 郡) that pinyin-pro gets wrong.
会稽: kuài jī
