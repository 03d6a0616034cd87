export interface HttpService {
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
}
