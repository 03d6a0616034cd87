from app.roads.tiles import Tile
from tests.segments import FINNMARK, HOME_TILE


def get_link_ids(body):
    return sorted(link["id"] for link in body["links"])


class Phone:
    """Calls the road routes and expects success."""

    def __init__(self, client):
        self._client = client

    def fetch_body(self, path, **parameters):
        given_parameters = {name: value for name, value in parameters.items() if value is not None}
        return self._client.get(path, params=given_parameters).raise_for_status().json()

    def fetch_page(self, county_number=FINNMARK, **parameters):
        return self.fetch_body(f"/roads/county/{county_number}", **parameters)

    def fetch_pages(self, **parameters):
        pages = [self.fetch_page(**parameters)]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(self.fetch_page(cursor=cursor))
        return pages

    def fetch_corridor(self, tile_keys=(HOME_TILE,), since=None):
        rows, columns = zip(*map(Tile.from_key, tile_keys), strict=True)
        corners = [
            f"{(extreme(columns) + 0.5) / 50},{(extreme(rows) + 0.5) / 100}"
            for extreme in (min, max)
        ]
        return self.fetch_body(
            "/roads/corridor", bbox=",".join(corners), tiles=",".join(tile_keys), since=since
        )

    def fetch_county(self, county_number=FINNMARK):
        counties = self.fetch_body("/roads/counties")["counties"]
        return next(county for county in counties if county["number"] == county_number)

    def fetch_token(self, county_number=FINNMARK):
        return self.fetch_county(county_number)["changeToken"]
