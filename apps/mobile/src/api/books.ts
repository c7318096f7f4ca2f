import type { AxiosInstance } from 'axios';

import type { WordBook, WordPage } from './generated/types.gen';
import { zWordBook, zWordPage } from './generated/zod.gen';

export async function fetchBooks(api: AxiosInstance): Promise<WordBook[]> {
  const response = await api.get('/books');
  return zWordBook.array().parse(response.data);
}

export async function fetchWordPage(
  api: AxiosInstance,
  bookId: string,
  page: number,
): Promise<WordPage> {
  const response = await api.get(`/books/${encodeURIComponent(bookId)}/words`, {
    params: { page },
  });
  return zWordPage.parse(response.data);
}
