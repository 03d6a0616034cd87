import json
from itertools import islice

import httpx
from sqlalchemy import select

from app.jobs import run_job
from app.nvdb.client import NvdbClient
from app.roads.importer import import_county
from app.roads.jobs import EXPIRE_TOMBSTONES_JOB, open_exclusive_session, update_mirror
from app.roads.models import StoredLink
from app.roads.sync import apply_all_changes
from tests.segments import FINNMARK


class MirrorDriver:
    """Runs the real importer and jobs against the stand-in NVDB."""

    def __init__(self, context, upstream, forward_request):
        self.request_urls = []
        # Returns a response in place of the stand-in's, or None.
        self.intercept_request = lambda url: None
        self._context = context
        self._upstream = upstream

        def handle_request(request):
            self.request_urls.append(request.url)
            return self.intercept_request(request.url) or forward_request(request)

        transport = httpx.MockTransport(handle_request)
        http_client = httpx.Client(base_url="http://nvdb.test", transport=transport)
        self._nvdb = NvdbClient(http_client, sleep=lambda seconds: None)

    def fail_requests(self, is_failing=lambda url: True):
        self.intercept_request = lambda url: httpx.Response(503) if is_failing(url) else None

    def restore_requests(self):
        self.intercept_request = lambda url: None

    def add_unreported_segments(self, segments):
        """Adds `segments` upstream without an entry in the feeds."""
        self._upstream.segments |= {segment["referanse"]: segment for segment in segments}

    def import_segments(self, *segments):
        self.add_unreported_segments(segments)
        for county_number in sorted({segment["fylke"] for segment in segments}):
            self.import_county(county_number)

    def import_county(self, county_number=FINNMARK, max_page_count=None):
        with open_exclusive_session(self._context) as session:
            pages = import_county(
                session, self._nvdb, county_number, self._context.get_current_time
            )
            return list(islice(pages, max_page_count))[-1]

    def sync_changes(self):
        with open_exclusive_session(self._context) as session:
            apply_all_changes(session, self._nvdb, self._context.get_current_time)

    def run_update_job(self):
        update_mirror(self._context, self._nvdb)

    def run_expiry_job(self):
        run_job(self._context, EXPIRE_TOMBSTONES_JOB)

    def get_links(self):
        with self._context.open_session() as session:
            links = session.scalars(select(StoredLink).order_by(StoredLink.id))
            return {link.id: json.loads(link.document) for link in links}

    def get_link_ids(self):
        return sorted(self.get_links())
