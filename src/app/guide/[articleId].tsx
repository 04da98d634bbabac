export { ArticleScreen as default } from '@/components/guide/article-screen';
