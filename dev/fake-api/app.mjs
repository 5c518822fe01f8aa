import cors from 'cors';
import express from 'express';
import { HttpError } from '../../server/src/HttpError.js';
import { handleError } from '../../server/src/middleware/errorHandler.js';
import { createRequestValidator } from '../../server/src/middleware/requestValidator.js';
import { parseBoundingBox } from '../../server/src/parseBoundingBox.js';
import { DAILY_REPORT_LIMIT } from '../../server/src/queries/reports.js';
import { listCoverage } from './coverage.mjs';

const LONDON_DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London' });

function isOverlappingBox({ geometry }, { west, south, east, north }) {
  const longitudes = geometry.coordinates.map(([lng]) => lng);
  const latitudes = geometry.coordinates.map(([, lat]) => lat);
  return (
    Math.max(...longitudes) >= west &&
    Math.min(...longitudes) <= east &&
    Math.max(...latitudes) >= south &&
    Math.min(...latitudes) <= north
  );
}

function createReportHandler() {
  const reportIds = new Set();
  const dailyCounts = new Map();

  return ({ body: report }, response) => {
    if (reportIds.has(report.id)) {
      response.json({ id: report.id });
      return;
    }

    const londonDay = LONDON_DAY_FORMAT.format(new Date(report.created_at));
    const countKey = `${report.install_id} ${londonDay} ${report.segment_id}`;
    const dailyCount = dailyCounts.get(countKey) ?? 0;
    if (dailyCount >= DAILY_REPORT_LIMIT) {
      throw new HttpError(429, `install_id already has ${dailyCount} reports on segment_id for ${londonDay}`);
    }
    reportIds.add(report.id);
    dailyCounts.set(countKey, dailyCount + 1);
    response.status(201).json({ id: report.id });
  };
}

/**
 * Creates an in-memory stand-in for the API. It validates requests as the server does.
 * @param {import('../../src/services/apiTypes').Segment[]} segments
 * @returns {import('express').Express}
 */
export function createFakeApi(segments) {
  const coverage = listCoverage(segments);

  function getCoverage(boroughId) {
    const entry = coverage.find(({ borough }) => borough.id === boroughId);
    if (!entry) {
      throw new HttpError(404, `No borough has the id "${boroughId}"`);
    }
    return entry;
  }

  const app = express();
  app.use(cors({ exposedHeaders: 'ETag' }), express.json(), createRequestValidator());

  app.get('/segments', (request, response) => {
    const box = parseBoundingBox(request.query.bbox);
    response.json({
      segments: segments.filter((segment) => isOverlappingBox(segment, box)),
      is_sample: true,
    });
  });
  app.get('/boroughs', (request, response) => {
    response.json({ boroughs: coverage.map(({ borough, outline }) => ({ ...borough, outline })) });
  });
  app.get('/boroughs/:id', (request, response) => {
    response.json(getCoverage(request.params.id).borough);
  });
  app.get('/boroughs/:id/segments', (request, response) => {
    response.json({ streets: getCoverage(request.params.id).streets });
  });
  app.post('/reports', createReportHandler());
  app.get('/health', (request, response) => {
    response.json({ status: 'ok' });
  });

  app.use(handleError);
  return app;
}
