import { buildSite } from './support/web-site';

void buildSite();
