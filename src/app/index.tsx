export { GamesList as default } from '@/components/games/games-list';
